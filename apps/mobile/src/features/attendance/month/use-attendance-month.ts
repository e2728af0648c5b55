import { useApiQuery, type ApiQuery } from "../../../hooks";

/** A person, as reached through a unit's report. */
export interface ReportMember {
  unitId: string;
  userId: string;
  name: string;
}

/** Without `member`, the user's own month. Another person's is not persisted, so that each view is audited. */
export function useAttendanceMonth(
  month: string,
  member?: ReportMember
): ApiQuery<"getAttendanceMonth"> {
  const ownQuery = useApiQuery(
    "getAttendanceMonth",
    member ? null : { params: { month } }
  );
  const memberQuery = useApiQuery(
    "getAttendanceReportMember",
    member
      ? { params: { month, unitId: member.unitId, userId: member.userId } }
      : null,
    { isPersisted: false }
  );
  return member ? memberQuery : ownQuery;
}
