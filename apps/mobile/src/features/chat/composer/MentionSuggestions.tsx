import type { ChatPerson } from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useSession } from "../../../hooks";
import { createStyles, radius } from "../../../styles";
import { PersonRow, matchesName } from "../../directory";

const MAX_SUGGESTION_COUNT = 20;

interface MentionSuggestionsProps {
  members: ChatPerson[];
  query: string;
  onSelect: (member: ChatPerson) => void;
}

export function MentionSuggestions({
  members,
  query,
  onSelect
}: MentionSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { userId } = useSession();
  const suggestions = members
    .filter(
      ({ id, name, status }) =>
        id !== userId && status === "active" && matchesName(name, query)
    )
    .slice(0, MAX_SUGGESTION_COUNT);
  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      role="group"
      aria-label={t("chatScreens.composer.mention")}
      keyboardShouldPersistTaps="always"
      style={styles.panel}
    >
      {suggestions.map(member => (
        <PersonRow
          key={member.id}
          person={member}
          onPress={() => onSelect(member)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    flexGrow: 0,
    maxHeight: 200,
    borderRadius: radius.md,
    backgroundColor: colors.surface
  }
}));
