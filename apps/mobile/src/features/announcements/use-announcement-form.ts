import {
  createId,
  formFileSchema,
  getFileUrl,
  listLocalFiles
} from "@chancery/client";
import {
  announcementInputSchema,
  ApiError,
  MAX_ANNOUNCEMENT_ATTACHMENTS,
  type Announcement
} from "@chancery/shared";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useDraftForm, type DraftForm } from "../../components/form";
import { useConfirm } from "../../components/ui";
import { useApiMutation, useSession } from "../../hooks";

const formSchema = announcementInputSchema.extend({
  attachments: z.array(formFileSchema).max(MAX_ANNOUNCEMENT_ATTACHMENTS)
});
type FormValues = z.infer<typeof formSchema>;
type AnnouncementForm = DraftForm<z.input<typeof formSchema>, FormValues>;

export function getDraftKey(source?: Announcement): string {
  return `announcement/${source?.id ?? "new"}`;
}

/** The id is part of the draft, so a retry after a lost response or a restart publishes once. */
export function useAnnouncementForm(
  source: Announcement | undefined,
  onPublished: (id: string) => void
): AnnouncementForm {
  const { t } = useTranslation();
  const { uploads } = useSession();
  const confirm = useConfirm();
  const publishAnnouncement = useApiMutation("publishAnnouncement");
  const [initialId] = useState(() => createId());
  const form: AnnouncementForm = useDraftForm(getDraftKey(source), {
    schema: formSchema,
    defaultValues: {
      id: initialId,
      title: source?.title ?? "",
      body: source?.body ?? "",
      targetUnitIds: source?.targetUnitIds ?? [],
      attachments: source?.files ?? []
    },
    onSubmit: publishValues
  });

  async function publishValues({
    attachments,
    ...fields
  }: FormValues): Promise<void> {
    await uploads.uploadFiles(listLocalFiles(attachments));
    try {
      await publishAnnouncement.mutateAsync({
        body: { ...fields, attachments: attachments.map(getFileUrl) }
      });
    } catch (error) {
      if (
        error instanceof ApiError &&
        error.code === "announcement_already_published"
      ) {
        form.setValue("id", createId());
      }
      throw error;
    }
    onPublished(fields.id);
  }

  async function confirmPublication(): Promise<boolean> {
    // Submitting invalid values only shows their errors.
    if (!formSchema.safeParse(form.getValues()).success) return form.submit();
    const isConfirmed = await confirm({
      title: t("announcements.publishTitle"),
      message: t("announcements.publishMessage"),
      confirmLabel: t("announcements.publish")
    });
    return isConfirmed && form.submit();
  }

  return { ...form, submit: confirmPublication };
}
