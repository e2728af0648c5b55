import { PRIVATE_MARKER } from "./access_fixture";
import { allowOwnData, type AccessRules } from "./access_rule";
import { sendPrivateMessage } from "./chat_rules";
import { uploadPrivateFile } from "./drive_rules";
import { sendPrivateMail } from "./mail_rules";

export const searchRules: AccessRules = {
  searchWorkspace: allowOwnData(async fixture => {
    await sendPrivateMessage(fixture);
    await sendPrivateMail(fixture);
    await uploadPrivateFile(fixture);
    return { query: { q: PRIVATE_MARKER } };
  })
};
