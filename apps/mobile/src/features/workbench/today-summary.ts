/** A row of the card at the top of the Workbench. */
export interface TodaySummary {
  title: string;
  subtitle: string;
  onPress: () => void;
}
