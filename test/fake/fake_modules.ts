import { createFakeAccounts } from "./fake_accounts";
import { createFakeChat } from "./fake_chat";
import type { FakeContext, FakeModule } from "./fake_context";
import { createFakeDirectory } from "./fake_directory";

export const fakeModuleFactories: ((context: FakeContext) => FakeModule)[] = [
  createFakeAccounts,
  createFakeChat,
  createFakeDirectory
];
