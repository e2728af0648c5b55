import { createFakeAccounts } from "./fake_accounts";
import { createFakeApprovals } from "./fake_approvals";
import { createFakeChat } from "./fake_chat";
import type { FakeContext, FakeModule } from "./fake_context";
import { createFakeDirectory } from "./fake_directory";

export const fakeModuleFactories: ((context: FakeContext) => FakeModule)[] = [
  createFakeAccounts,
  createFakeApprovals,
  createFakeChat,
  createFakeDirectory
];
