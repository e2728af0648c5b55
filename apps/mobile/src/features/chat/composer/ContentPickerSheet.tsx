import type { FormFile, OutgoingContent } from "@chancery/client";
import { MAX_ATTACHMENT_BYTES } from "@chancery/shared";
import Camera from "lucide-react-native/icons/camera";
import FileText from "lucide-react-native/icons/file-text";
import HardDrive from "lucide-react-native/icons/hard-drive";
import IdCard from "lucide-react-native/icons/id-card";
import Images from "lucide-react-native/icons/images";
import Video from "lucide-react-native/icons/video";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  Icon,
  SheetPanel,
  Text,
  Touchable,
  type IconComponent,
  type LabeledAction
} from "../../../components/ui";
import { useFilePicker, useSession } from "../../../hooks";
import { createStyles, radius, spacing } from "../../../styles";
import { useDirectoryPicker } from "../../directory";
import { useDriveAttachmentPicker } from "../../drive";

const MAX_PICK_COUNT = 9;

/** Resolves with one element for each message to send. */
export type ContentPicker = () => Promise<OutgoingContent[]>;

interface ContentPickerSheetProps {
  onSelect: (pickContents: ContentPicker) => void;
}

function convertToContents(files: FormFile[]): OutgoingContent[] {
  return files.map(file => ({ kind: "file", file }));
}

export function ContentPickerSheet({
  onSelect
}: ContentPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { chat } = useSession();
  const filePicker = useFilePicker();
  const pickFromDrive = useDriveAttachmentPicker(MAX_ATTACHMENT_BYTES);
  const pickPeople = useDirectoryPicker();

  const pickMedia: ContentPicker = () =>
    filePicker.pickFromLibrary({
      maxCount: MAX_PICK_COUNT,
      includeVideos: true
    });
  const pickFiles: ContentPicker = async () =>
    convertToContents(await filePicker.pickDocuments({ allowMultiple: true }));
  const pickDriveFile: ContentPicker = async () =>
    convertToContents(await pickFromDrive());
  const pickCard: ContentPicker = async () => {
    const selection = await pickPeople({
      title: t("chatScreens.attach.chooseCard")
    });
    const person = selection?.people[0];
    if (!person) return [];
    // The queued card needs the name before the server has responded.
    chat.cachePerson(person);
    return [{ kind: "card", cardUserId: person.id }];
  };

  return (
    <SheetPanel title={t("chatScreens.attach.title")} isTitleHidden>
      <View style={styles.grid}>
        <Tile
          icon={Images}
          label={t("chatScreens.attach.library")}
          onPress={() => onSelect(pickMedia)}
        />
        <Tile
          icon={Camera}
          label={t("chatScreens.attach.camera")}
          onPress={() => onSelect(filePicker.takePhoto)}
        />
        <Tile
          icon={Video}
          label={t("chatScreens.attach.video")}
          onPress={() => onSelect(filePicker.recordVideo)}
        />
        <Tile
          icon={FileText}
          label={t("chatScreens.kinds.file")}
          onPress={() => onSelect(pickFiles)}
        />
        <Tile
          icon={HardDrive}
          label={t("drive.picker.fromDrive")}
          onPress={() => onSelect(pickDriveFile)}
        />
        <Tile
          icon={IdCard}
          label={t("chatScreens.kinds.card")}
          onPress={() => onSelect(pickCard)}
        />
      </View>
    </SheetPanel>
  );
}

function Tile({
  icon,
  label,
  onPress
}: LabeledAction & { icon: IconComponent }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable feedback="scale" onPress={onPress} style={styles.tile}>
      <View style={styles.circle}>
        <Icon icon={icon} size={24} color="accent" />
      </View>
      <Text variant="captionStrong" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    paddingHorizontal: spacing.gutter
  },
  tile: {
    width: "33.3%",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.md
  },
  circle: {
    padding: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: colors.accentTint
  }
}));
