import type { SampleOffice } from "./sample_office";
import { FEATURED_WORK_IDS } from "./staff";

const CONTACT_WORK_IDS = ["0201", "0222", "0302", "0402", "0604"];

export async function loadSampleContacts({
  getUser
}: SampleOffice): Promise<void> {
  for (const ownerWorkId of Object.values(FEATURED_WORK_IDS)) {
    for (const contactWorkId of CONTACT_WORK_IDS) {
      await getUser(ownerWorkId).call("addContact", {
        params: { id: getUser(contactWorkId).id }
      });
    }
  }
}
