import { createFakeAccounts } from "./fake_accounts";
import type { FakeContext, FakeModule } from "./fake_context";
import { createFakeDirectory } from "./fake_directory";

export const fakeModuleFactories: ((context: FakeContext) => FakeModule)[] = [
  createFakeAccounts,
  createFakeDirectory
];
