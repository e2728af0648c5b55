import { DRIVE_ROLE_FLAGS, type DriveGrant } from "@chancery/shared";
import { subDays } from "date-fns/subDays";
import { subHours } from "date-fns/subHours";
import { createGrant, uploadToDrive } from "../server/drive_caller";
import type { SignedInUser } from "../server/route_caller";
import {
  DOCUMENT_TYPE,
  generateForecast,
  SAMPLE_FILES,
  type SampleFile
} from "./drive_files";
import type { SampleOffice } from "./sample_office";
import { FEATURED_WORK_IDS } from "./staff";

/** Every file and folder in the sample has a distinct name. */
type IdsByName = Map<string, string>;

async function prepareDepartmentSpace(
  { getUser, getUnitId }: SampleOffice,
  unitPath: string
): Promise<string> {
  const admin = getUser(FEATURED_WORK_IDS.admin);
  const { id } = await admin.call("getUnitDriveRoot", {
    params: { id: getUnitId(unitPath) }
  });
  await admin.call("replaceDriveCategories", {
    params: { id },
    body: { categories: [DOCUMENT_TYPE] }
  });
  return id;
}

async function uploadSampleFile(
  office: SampleOffice,
  file: SampleFile,
  idsByName: IdsByName
): Promise<void> {
  const { unitPath, tags, documentType } = file;
  const uploader = office.getUser(file.uploaderWorkId);
  const folderNames = file.path.split("/");
  const fileName = folderNames.pop() ?? file.path;
  office.clock.setTime(subDays(office.now, file.daysAgo));

  let parentId =
    unitPath === undefined
      ? undefined
      : await prepareDepartmentSpace(office, unitPath);
  for (const name of folderNames) {
    if (!idsByName.has(name)) {
      const folder = await uploader.call("createDriveFolder", {
        body: { name, parentId }
      });
      idsByName.set(name, folder.id);
    }
    parentId = idsByName.get(name);
  }
  const { id } = await uploadToDrive(
    uploader,
    { name: fileName, parentId },
    await file.generateBytes()
  );
  idsByName.set(fileName, id);
  const attributes = documentType
    ? { [DOCUMENT_TYPE.name]: documentType }
    : undefined;
  await uploader.call("updateDriveItem", {
    params: { id },
    body: { tags, attributes }
  });
}

async function loadSampleActivity(
  { getUser, clock, now }: SampleOffice,
  idsByName: IdsByName
): Promise<void> {
  const staff = getUser(FEATURED_WORK_IDS.staff);
  const colleague = getUser(FEATURED_WORK_IDS.colleague);
  const manager = getUser(FEATURED_WORK_IDS.approver);
  const getParams = (name: string): { id: string } => ({
    id: idsByName.get(name) ?? ""
  });
  const shareItem = (
    user: SignedInUser,
    params: { id: string },
    grant: DriveGrant
  ): Promise<void> =>
    user.call("updateDrivePermissions", { params, body: { grants: [grant] } });

  clock.setTime(subHours(now, 40));
  const { spaceId } = await manager.call("getDriveItem", {
    params: getParams("Reviews")
  });
  const forecast = getParams("Spending forecast.xlsx");
  await shareItem(
    getUser(FEATURED_WORK_IDS.admin),
    { id: spaceId },
    createGrant("user", manager.id, DRIVE_ROLE_FLAGS.manager)
  );
  await shareItem(
    manager,
    getParams("Reviews"),
    createGrant("user", colleague.id, DRIVE_ROLE_FLAGS.contributor)
  );
  await shareItem(
    manager,
    getParams("Drafts"),
    createGrant("unit", manager.unitId, ["view"])
  );
  await shareItem(
    manager,
    getParams("Staffing plan.pdf"),
    createGrant("user", staff.id, ["view"])
  );
  await shareItem(
    colleague,
    getParams("项目资料"),
    createGrant("unit", colleague.unitId, DRIVE_ROLE_FLAGS.contributor)
  );
  await shareItem(
    staff,
    forecast,
    createGrant("user", colleague.id, ["view", "download", "edit"])
  );
  await staff.call("trashDriveItem", {
    params: getParams("Old checklist.txt")
  });

  clock.setTime(subHours(now, 27));
  await colleague.call("getDriveContent", { params: forecast });
  clock.setTime(subHours(now, 25));
  await uploadToDrive(
    colleague,
    { name: "forecast.xlsx", replacedItemId: forecast.id },
    await generateForecast(4_380_000)
  );
}

export async function loadSampleDrive(office: SampleOffice): Promise<void> {
  const idsByName: IdsByName = new Map();
  for (const file of SAMPLE_FILES) {
    await uploadSampleFile(office, file, idsByName);
  }
  await loadSampleActivity(office, idsByName);
}
