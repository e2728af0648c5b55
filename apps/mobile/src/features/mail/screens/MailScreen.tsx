import { mailFolderSchema, type MailFolder } from "@chancery/shared";
import FilePenLine from "lucide-react-native/icons/file-pen-line";
import Inbox from "lucide-react-native/icons/inbox";
import Send from "lucide-react-native/icons/send";
import SquarePen from "lucide-react-native/icons/square-pen";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Screen,
  SearchField,
  SegmentedTabs
} from "../../../components/ui";
import { useAppNavigation, type StackScreenProps } from "../../../navigation";
import { useLocalDrafts } from "../drafts/use-local-drafts";
import { DraftList } from "../list/DraftList";
import { SearchResults } from "../list/SearchResults";
import { ThreadList } from "../list/ThreadList";
import { useComposeMail } from "../use-compose-mail";
import { useUnreadMailCount } from "../use-unread-mail-count";

const FOLDER_ICONS = {
  inbox: Inbox,
  sent: Send,
  drafts: FilePenLine,
  trash: Trash
};

interface FolderProps {
  folder: MailFolder;
  onFolderChange: (folder: MailFolder) => void;
}

export function MailScreen({ route }: StackScreenProps<"Mail">): ReactNode {
  const { t } = useTranslation();
  const composeMail = useComposeMail();
  const [folder, setFolder] = useState<MailFolder>("inbox");
  const [searchText, setSearchText] = useState(route.params?.searchText ?? "");
  const isSearching = searchText.trim() !== "";
  return (
    <Screen
      title={t("mail.title")}
      actions={[
        { icon: SquarePen, label: t("mail.compose"), onPress: composeMail }
      ]}
      toolbar={
        <>
          <DraftProblemBanner />
          <SearchField
            label={t("mail.search")}
            value={searchText}
            onChangeText={setSearchText}
          />
          {!isSearching && (
            <FolderTabs folder={folder} onFolderChange={setFolder} />
          )}
        </>
      }
    >
      {isSearching ? (
        <SearchResults
          text={searchText.trim()}
          onClear={() => setSearchText("")}
        />
      ) : (
        <FolderList key={folder} folder={folder} onFolderChange={setFolder} />
      )}
    </Screen>
  );
}

function FolderTabs({ folder, onFolderChange }: FolderProps): ReactNode {
  const { t } = useTranslation();
  const unreadCount = useUnreadMailCount();
  const tabs = mailFolderSchema.options.map(value => ({
    value,
    label: t(`mail.folders.${value}`),
    badgeCount: value === "inbox" ? unreadCount : 0
  }));
  return <SegmentedTabs tabs={tabs} value={folder} onChange={onFolderChange} />;
}

function FolderList({ folder, onFolderChange }: FolderProps): ReactNode {
  const { t } = useTranslation();
  const composeMail = useComposeMail();
  const empty = {
    icon: FOLDER_ICONS[folder],
    message: t(`mail.empty.${folder}`),
    action:
      folder === "trash"
        ? { label: t("mail.openInbox"), onPress: () => onFolderChange("inbox") }
        : { label: t("mail.compose"), onPress: composeMail }
  };
  return folder === "drafts" ? (
    <DraftList empty={empty} />
  ) : (
    <ThreadList folder={folder} empty={empty} />
  );
}

function DraftProblemBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const refusedDrafts = useLocalDrafts(draft => draft.failure !== null);
  const [draft] = refusedDrafts;
  if (!draft) return null;
  return (
    <Banner
      isInset
      tone="warning"
      message={t("mail.draftProblems", { count: refusedDrafts.length })}
      action={{
        label: t("mail.review"),
        onPress: () => navigation.navigate("MailEditor", { draft })
      }}
    />
  );
}
