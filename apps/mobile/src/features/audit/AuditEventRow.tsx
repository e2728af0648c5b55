import {
  formatAuditDetails,
  translations,
  UNIT_PATH_SEPARATOR,
  type AuditEvent
} from "@chancery/shared";
import { lightFormat } from "date-fns/lightFormat";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DetailRow, Row, SheetPanel, useOverlay } from "../../components/ui";
import { useFormatters, useLanguage } from "../../i18n";
import { CATEGORY_ICONS, getAuditCategory } from "./audit-categories";

export function AuditEventRow({ event }: { event: AuditEvent }): ReactNode {
  const { action, actor, subject, unitPath, at } = event;
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const openOverlay = useOverlay();
  const target = subject?.name ?? unitPath.split(UNIT_PATH_SEPARATOR).pop();
  return (
    <Row
      {...CATEGORY_ICONS[getAuditCategory(action)]}
      title={t(`audit.actions.${action}`)}
      subtitle={
        actor && actor.id !== subject?.id
          ? t("audit.targetAndActor", { target, actor: actor.name })
          : target
      }
      value={formatTime(at)}
      hasChevron={false}
      onPress={() => openOverlay(() => <AuditEventSheet event={event} />)}
    />
  );
}

function describePerson(person: AuditEvent["actor"]): string | null {
  return person && `${person.name} · ${person.workId}`;
}

function AuditEventSheet({ event }: { event: AuditEvent }): ReactNode {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const detailLines = formatAuditDetails(
    event.details,
    translations[useLanguage()]
  );
  return (
    <SheetPanel title={t(`audit.actions.${event.action}`)}>
      <DetailRow
        label={t("audit.columns.time")}
        value={`${formatFullDate(event.at)} ${lightFormat(event.at, "HH:mm:ss")}`}
      />
      <DetailRow
        label={t("audit.columns.actor")}
        value={describePerson(event.actor)}
      />
      {event.subject?.id !== event.actor?.id && (
        <DetailRow
          label={t("audit.columns.subject")}
          value={describePerson(event.subject)}
        />
      )}
      {!event.details.unit && (
        <DetailRow label={t("audit.columns.unit")} value={event.unitPath} />
      )}
      {detailLines.map(({ label, text }) => (
        <DetailRow key={label} label={label} value={text} />
      ))}
    </SheetPanel>
  );
}
