import type { OrgUnit, UnitAttendanceSettings } from "@chancery/shared";
import type { ComponentType, PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen, type FormSubmission } from "../../../components/form";
import {
  Banner,
  Button,
  QueryFallback,
  Screen,
  useConfirm
} from "../../../components/ui";
import { useApiMutation, useApiQuery } from "../../../hooks";
import { useUnit } from "../../directory";

const REMOVE_ROUTES = {
  rule: "removeAttendanceRule",
  calendar: "removeWorkCalendar"
} as const;
type SettingKind = keyof typeof REMOVE_ROUTES;

export interface SettingFormProps {
  unitId: string;
  settings: UnitAttendanceSettings;
}

interface SettingLoaderProps {
  kind: SettingKind;
  unitId: string;
  form: ComponentType<SettingFormProps>;
}

function getSourceUnit(
  settings: UnitAttendanceSettings,
  kind: SettingKind
): OrgUnit | null {
  return settings[`${kind}Unit`];
}

/** Waits for a fresh response, because a form that starts from cached values would undo another admin's change. */
export function SettingLoader({
  kind,
  unitId,
  form: Form
}: SettingLoaderProps): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(
    "getUnitAttendanceSettings",
    { params: { id: unitId } },
    { isPersisted: false }
  );
  if (query.data && query.isFetchedAfterMount) {
    return (
      <Form
        key={getSourceUnit(query.data, kind)?.id}
        unitId={unitId}
        settings={query.data}
      />
    );
  }
  return (
    <Screen title={t(`attendance.${kind}.title`)}>
      <QueryFallback query={query} />
    </Screen>
  );
}

interface SettingFormScreenProps extends SettingFormProps, PropsWithChildren {
  kind: SettingKind;
  form: FormSubmission;
}

/** Says where the setting comes from, and lets a unit give up its own. */
export function SettingFormScreen({
  kind,
  unitId,
  settings,
  form,
  children
}: SettingFormScreenProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const unit = useUnit(unitId);
  const removeSetting = useApiMutation(REMOVE_ROUTES[kind]);
  const sourceUnit = getSourceUnit(settings, kind);
  const isOwn = sourceUnit?.id === unitId;
  const isRootCalendar = kind === "calendar" && sourceUnit?.parentId === null;

  function describeSource(): string {
    if (!sourceUnit) return t(`attendance.${kind}.none`);
    return isOwn
      ? t("attendance.settings.own")
      : t("attendance.settings.inherited", { unit: sourceUnit.name });
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`attendance.${kind}.remove`),
      message: t(`attendance.${kind}.removeMessage`),
      confirmLabel: t("common.remove"),
      isDestructive: true
    });
    if (isConfirmed) {
      await removeSetting.mutateAsync({ params: { id: unitId } });
    }
  }

  return (
    <FormScreen
      form={form}
      title={t(`attendance.${kind}.title`)}
      subtitle={unit?.name}
      submitLabel={t("common.save")}
    >
      <Banner message={describeSource()} />
      {children}
      {isOwn && !isRootCalendar && (
        <Button
          isCompact
          variant="danger"
          label={t(`attendance.${kind}.remove`)}
          onPress={confirmRemoval}
        />
      )}
    </FormScreen>
  );
}
