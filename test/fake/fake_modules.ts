import { createFakeAccounts } from "./fake_accounts";
import { createFakeApprovals } from "./fake_approvals";
import { createFakeApps } from "./fake_apps";
import { createFakeChat } from "./fake_chat";
import type { FakeContext, FakeModule } from "./fake_context";
import { createFakeDirectory } from "./fake_directory";
import { createFakeDrive } from "./fake_drive";
import { createFakeMail } from "./fake_mail";
import { createFakeWorkLogs } from "./fake_work_logs";

export const fakeModuleFactories: ((context: FakeContext) => FakeModule)[] = [
  createFakeAccounts,
  createFakeApprovals,
  createFakeApps,
  createFakeChat,
  createFakeDirectory,
  createFakeDrive,
  createFakeMail,
  createFakeWorkLogs
];
