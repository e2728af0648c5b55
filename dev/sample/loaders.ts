import { loadSampleChats } from "./chats";
import { loadSampleContacts } from "./contacts";
import type { SampleOffice } from "./sample_office";

/** In dependency order. Each loader starts with the clock at the system time. */
export const sampleLoaders: ((office: SampleOffice) => Promise<void>)[] = [
  loadSampleContacts,
  loadSampleChats
];
