import { subHours } from "date-fns/subHours";
import { createRouteCaller } from "../server/route_caller";
import type { SampleOffice } from "./sample_office";
import { FEATURED_WORK_IDS, SAMPLE_PASSWORD } from "./staff";

const FINANCE_ADMIN_WORK_ID = "0202";
const NEW_STAFF_CSV = `workId,name,email,unit,title,Account status
0291,陈思远,0291@lakeside.example,Finance/Budget,Graduate Trainee,
0292,Leila Haddad,0292@lakeside.example,Finance/Accounts,Accounts Assistant,
0293,Oliver Grant,0293@lakeside.example,Finance/Accounts,Retired Cashier,Disabled`;

/** Invited and disabled members, recent sign-ins, and views of the featured staff member's attendance. */
export async function loadSampleAdministration({
  serverUrl,
  clock,
  now,
  getUser
}: SampleOffice): Promise<void> {
  const financeAdmin = getUser(FINANCE_ADMIN_WORK_ID);
  clock.setTime(subHours(now, 2));
  await financeAdmin.call("importStaff", {
    query: {},
    body: Buffer.from(NEW_STAFF_CSV)
  });

  const viewers = [getUser(FEATURED_WORK_IDS.approver), financeAdmin];
  for (const [index, viewer] of viewers.entries()) {
    clock.setTime(subHours(now, 1 + index * 26));
    await createRouteCaller(serverUrl).call("signIn", {
      body: {
        login: viewer.workId,
        password: SAMPLE_PASSWORD,
        deviceName: "Office phone"
      }
    });
    await viewer.call("ROUTE", {});
  }
}
