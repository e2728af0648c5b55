import { isSameDay } from "date-fns/isSameDay";
import type { ReactNode } from "react";
import { SectionHeader } from "../../components/ui";
import { useFormatters } from "../../i18n";

interface DatedRowProps {
  at: string;
  /** The instant of the row above, if there is one. */
  previousAt: string | undefined;
  children: ReactNode;
}

/** Puts a heading above the first row of each day. */
export function DatedRow({
  at,
  previousAt,
  children
}: DatedRowProps): ReactNode {
  const { formatRelativeDay } = useFormatters();
  const startsDay = !previousAt || !isSameDay(at, previousAt);
  return (
    <>
      {startsDay && <SectionHeader title={formatRelativeDay(at)} />}
      {children}
    </>
  );
}
