import { eventInputSchema, type EventInput } from "@chancery/shared";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSchemaForm } from "../../../components/form";
import { useApiMutation } from "../../../hooks";
import type { StackScreenProps } from "../../../navigation";
import { usePlatform } from "../../../platform";
import { createEventValues, getEventChanges } from "../editor/event-values";
import { EventFormScreen } from "../editor/EventFormScreen";
import { useSavedToast } from "../editor/use-saved-toast";

export function NewEventScreen({
  navigation,
  route
}: StackScreenProps<"NewEvent">): ReactNode {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const showSavedToast = useSavedToast();
  const createEvent = useApiMutation("createEvent");
  const updateEvent = useApiMutation("updateEvent");
  const [defaultValues] = useState(() =>
    createEventValues(route.params, device.getTimeZoneId())
  );

  async function saveEvent(values: EventInput): Promise<void> {
    const event = await createEvent.mutateAsync({ body: values });
    // If an earlier attempt was saved but its response was lost, the event lacks what the user has changed since.
    const changes = getEventChanges(values, event);
    if (Object.keys(changes).length > 0) {
      await updateEvent.mutateAsync({
        params: { id: event.id },
        query: {},
        body: changes
      });
    }
    showSavedToast(values);
    navigation.goBack();
  }

  const form = useSchemaForm({
    schema: eventInputSchema,
    defaultValues,
    onSubmit: saveEvent
  });
  return <EventFormScreen form={form} title={t("calendar.newEvent")} />;
}
