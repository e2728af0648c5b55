import { lightFormat } from "date-fns/lightFormat";
import { subHours } from "date-fns/subHours";
import type { SignedInUser } from "../server/route_caller";
import type { SampleOffice } from "./sample_office";
import { FEATURED_WORK_IDS, FINANCE_ADMIN_WORK_ID } from "./staff";

const ADDED_MEMBERS = [
  {
    workId: "0291",
    name: "陈思远",
    title: "Graduate Trainee",
    status: "active"
  },
  {
    workId: "0292",
    name: "Noor Siddiqui",
    title: "Accounts Assistant",
    status: "active"
  },
  {
    workId: "0293",
    name: "Felix Brandt",
    title: "Seasonal Cashier",
    status: "disabled"
  }
] as const;

async function addMembers({ getUser, getUnitId }: SampleOffice): Promise<void> {
  const admin = getUser(FINANCE_ADMIN_WORK_ID);
  const unitId = getUnitId("Finance/Accounts");
  for (const { status, ...fields } of ADDED_MEMBERS) {
    const { id } = await admin.call("createUser", {
      body: { ...fields, unitId, email: `${fields.workId}@lakeside.example` }
    });
    await admin.call("updateUser", { params: { id }, body: { status } });
  }
}

async function signInAndViewReport(
  { clock, getUnitId, password }: SampleOffice,
  viewer: SignedInUser
): Promise<void> {
  await viewer.call("signIn", {
    body: {
      login: viewer.workId,
      password,
      deviceName: "Office phone"
    }
  });
  await viewer.call("getAttendanceReport", {
    params: {
      unitId: getUnitId("Finance/Budget"),
      month: lightFormat(clock.now(), "yyyy-MM")
    }
  });
}

/** Invited and disabled members, and recent audit events. */
export async function loadSampleAdministration(
  office: SampleOffice
): Promise<void> {
  const { clock, now, getUser } = office;
  clock.setTime(subHours(now, 27));
  await signInAndViewReport(office, getUser(FINANCE_ADMIN_WORK_ID));
  clock.setTime(subHours(now, 2));
  await addMembers(office);
  clock.setTime(subHours(now, 1));
  await signInAndViewReport(office, getUser(FEATURED_WORK_IDS.approver));
}
