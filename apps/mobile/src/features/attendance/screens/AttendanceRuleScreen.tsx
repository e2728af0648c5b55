import {
  attendanceRuleInputSchema,
  isOvernightShift,
  type AttendanceRuleInput
} from "@chancery/shared";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  FieldRow,
  NumberField,
  TimeField,
  useSchemaForm,
  type SchemaForm
} from "../../../components/form";
import { Banner, Button, Card, useToast } from "../../../components/ui";
import { useApiMutation, useCurrentUser } from "../../../hooks";
import { useAppNavigation, type StackScreenProps } from "../../../navigation";
import { usePlatform } from "../../../platform";
import { describeAccuracy } from "../location/location-text";
import {
  SettingFormScreen,
  SettingLoader,
  type SettingFormProps
} from "../settings/SettingFormScreen";
import { useProposedCalendar } from "../settings/use-proposed-calendar";

const DEFAULT_RADIUS_M = 200;
// About 0.1 m.
const COORDINATE_DECIMALS = 6;

function RuleForm({ unitId, settings }: SettingFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const adminUnitId = useCurrentUser().unitId;
  const setRule = useApiMutation("setAttendanceRule");
  const setCalendar = useApiMutation("setWorkCalendar");
  const { rule, calendarUnit } = settings;
  const calendar = useProposedCalendar(settings);
  const form = useSchemaForm({
    schema: attendanceRuleInputSchema,
    defaultValues: rule ?? {
      radiusM: DEFAULT_RADIUS_M,
      shiftStart: calendar.dayStart,
      shiftEnd: calendar.dayEnd
    },
    onSubmit: async body => {
      // Without a calendar the shift would be in UTC. One in a lower unit would hide holidays set above it later.
      if (!calendarUnit) {
        await setCalendar.mutateAsync({
          params: { id: adminUnitId },
          body: calendar
        });
      }
      await setRule.mutateAsync({ params: { id: unitId }, body });
      showToast(t("attendance.settings.saved"));
      navigation.goBack();
    }
  });

  return (
    <SettingFormScreen
      kind="rule"
      unitId={unitId}
      settings={settings}
      form={form}
    >
      <OfficeCard form={form} />
      <Card
        title={t("attendance.rule.shift")}
        footnote={t(
          calendarUnit
            ? "attendance.timesInZone"
            : "attendance.rule.createsCalendar",
          { timeZone: calendar.timeZone }
        )}
      >
        <ShiftFields form={form} />
      </Card>
    </SettingFormScreen>
  );
}

interface RuleFieldsProps {
  form: SchemaForm<AttendanceRuleInput, AttendanceRuleInput>;
}

function OfficeCard({ form }: RuleFieldsProps): ReactNode {
  const { control } = form;
  const { t } = useTranslation();
  const { location } = usePlatform();
  const { showToast } = useToast();

  function setCoordinate(name: "lat" | "lng", degrees: number): void {
    form.setValue(name, Number(degrees.toFixed(COORDINATE_DECIMALS)), {
      shouldDirty: true,
      shouldValidate: true
    });
  }

  async function fillCurrentLocation(): Promise<void> {
    const fix = await location.getCurrentFix();
    setCoordinate("lat", fix.latitude);
    setCoordinate("lng", fix.longitude);
    showToast(describeAccuracy(t, fix));
  }

  return (
    <Card
      title={t("attendance.rule.office")}
      footnote={t("attendance.rule.coordinatesHint")}
    >
      <Button
        isCompact
        variant="secondary"
        icon={LocateFixed}
        label={t("attendance.rule.useMyLocation")}
        onPress={fillCurrentLocation}
      />
      <FieldRow>
        <NumberField
          control={control}
          name="lat"
          keypad="signed"
          label={t("attendance.rule.lat")}
        />
        <NumberField
          control={control}
          name="lng"
          keypad="signed"
          label={t("attendance.rule.lng")}
        />
      </FieldRow>
      <NumberField
        control={control}
        name="radiusM"
        keypad="integer"
        label={t("attendance.rule.radius")}
        unit={t("attendance.rule.radiusUnit")}
      />
    </Card>
  );
}

function ShiftFields({ form }: RuleFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const [shiftStart, shiftEnd] = useWatch({
    control,
    name: ["shiftStart", "shiftEnd"]
  });
  return (
    <>
      <FieldRow>
        <TimeField
          control={control}
          name="shiftStart"
          label={t("attendance.rule.start")}
        />
        <TimeField
          control={control}
          name="shiftEnd"
          label={t("attendance.rule.end")}
        />
      </FieldRow>
      {isOvernightShift({ shiftStart, shiftEnd }) && (
        <Banner message={t("attendance.rule.overnight")} />
      )}
    </>
  );
}

export function AttendanceRuleScreen({
  route
}: StackScreenProps<"AttendanceRule">): ReactNode {
  return (
    <SettingLoader kind="rule" unitId={route.params.unitId} form={RuleForm} />
  );
}
