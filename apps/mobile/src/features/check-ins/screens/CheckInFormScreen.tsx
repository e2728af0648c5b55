import {
  createId,
  enqueueRequest,
  formFileSchema,
  getFileUrl,
  listLocalFiles
} from "@chancery/client";
import { checkInInputSchema, MAX_CHECK_IN_PHOTOS } from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormScreen, TextField, useDraftForm } from "../../../components/form";
import { Card, useToast } from "../../../components/ui";
import { useIsOnline, useSession } from "../../../hooks";
import type { StackScreenProps } from "../../../navigation";
import {
  getCoordinates,
  LocationStatus,
  useLocationFix
} from "../../attendance";
import { PhotoGridField } from "../../files";

const formSchema = checkInInputSchema
  .pick({ address: true, note: true })
  .extend({ photos: z.array(formFileSchema).max(MAX_CHECK_IN_PHOTOS) });

export function CheckInFormScreen({
  navigation
}: StackScreenProps<"CheckInForm">): ReactNode {
  const { t } = useTranslation();
  const { sendQueue } = useSession();
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const location = useLocationFix();
  const form = useDraftForm("checkIn", {
    schema: formSchema,
    defaultValues: { address: "", note: "", photos: [] },
    onSubmit: async ({ photos, ...texts }) => {
      // A draft may be resumed elsewhere, so the location and the time are those of the submission.
      const fix = await location.refreshFix();
      const body = {
        id: createId(),
        at: new Date().toISOString(),
        isMocked: fix.isMocked,
        photoUrls: photos.map(getFileUrl),
        ...getCoordinates(fix),
        ...texts
      };
      enqueueRequest(sendQueue, {
        id: body.id,
        route: "createCheckIn",
        input: { body },
        files: listLocalFiles(photos)
      });
      if (!isOnline) showToast(t("checkIns.queued"), { tone: "info" });
      if (navigation.isFocused()) navigation.goBack();
    }
  });
  const { control } = form;
  return (
    <FormScreen
      form={form}
      title={t("checkIns.newTitle")}
      submitLabel={t("checkIns.create")}
    >
      <LocationStatus location={location} />
      <Card footnote={t("checkIns.visibility")}>
        <TextField
          control={control}
          name="address"
          label={t("checkIns.address")}
          placeholder={t("checkIns.addressPlaceholder")}
        />
        <TextField
          control={control}
          name="note"
          multiline
          label={t("checkIns.note")}
          placeholder={t("checkIns.notePlaceholder")}
        />
        <PhotoGridField
          control={control}
          name="photos"
          label={t("checkIns.photos")}
          maxCount={MAX_CHECK_IN_PHOTOS}
        />
      </Card>
    </FormScreen>
  );
}
