import { availabilityInputSchema, type Availability } from "@chancery/shared";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner, Spinner } from "../../../components/ui";
import { useApiQuery } from "../../../hooks";
import { getDaySpan, toLocalDate } from "../../../i18n";
import { useEventText } from "../event-text";
import { BusyChart } from "./BusyChart";
import { moveStart, type EventForm } from "./event-form";

/** The busy times of everyone invited on the event's day, and a free slot if someone has a conflict. */
export function AvailabilityPanel({ form }: { form: EventForm }): ReactNode {
  const { t } = useTranslation();
  const [ignoredEventId, attendeeIds = [], start, end, timeZone] = useWatch({
    control: form.control,
    name: ["id", "attendeeIds", "start", "end", "timeZone"]
  });
  const proposal = { start, end };
  const day = getDaySpan(toLocalDate(new Date(start)));
  const body = { attendeeIds, proposal, day, timeZone, ignoredEventId };
  const canCheck =
    attendeeIds.length > 0 && availabilityInputSchema.safeParse(body).success;
  const query = useApiQuery("checkAvailability", canCheck ? { body } : null, {
    isPersisted: false,
    keepsPreviousData: true
  });

  if (!canCheck) return null;
  if (query.error) {
    return (
      <Banner
        tone="warning"
        message={t("calendar.availability.failed")}
        action={{ label: t("common.retry"), onPress: () => query.refetch() }}
      />
    );
  }
  if (!query.data) return <Spinner />;
  return (
    <>
      <BusyChart people={query.data.people} day={day} proposal={proposal} />
      {query.isPlaceholderData ? (
        <Spinner />
      ) : (
        <AvailabilitySummary
          availability={query.data}
          onSelectStart={newStart => moveStart(form, newStart)}
        />
      )}
    </>
  );
}

interface AvailabilitySummaryProps {
  availability: Availability;
  onSelectStart: (start: string) => void;
}

function AvailabilitySummary({
  availability: { people, freeSlot },
  onSelectStart
}: AvailabilitySummaryProps): ReactNode {
  const { t } = useTranslation();
  const { describeSpan } = useEventText();
  const count = people.filter(person => person.hasConflict).length;
  if (count === 0) {
    return (
      <Banner tone="success" message={t("calendar.availability.allFree")} />
    );
  }
  return (
    <>
      <Banner
        tone="warning"
        message={t("calendar.availability.conflicts", { count })}
      />
      {freeSlot ? (
        <Banner
          icon={Clock}
          message={t("calendar.availability.freeSlot", {
            time: describeSpan(freeSlot)
          })}
          action={{
            label: t("calendar.availability.useSlot"),
            onPress: () => onSelectStart(freeSlot.start)
          }}
        />
      ) : (
        <Banner tone="neutral" message={t("calendar.availability.noSlot")} />
      )}
    </>
  );
}
