import CalendarDays from "lucide-react-native/icons/calendar-days";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import { useAppNavigation } from "../../navigation";
import type { PersonAction } from "../directory";

export const scheduleMeetingAction: PersonAction = {
  labelKey: "calendar.scheduleMeeting",
  icon: CalendarPlus,
  useHandler() {
    const navigation = useAppNavigation();
    return user => navigation.navigate("NewEvent", { attendeeIds: [user.id] });
  }
};

export const viewCalendarAction: PersonAction = {
  labelKey: "calendar.title",
  icon: CalendarDays,
  useHandler() {
    const navigation = useAppNavigation();
    return user => navigation.navigate("Calendar", { userId: user.id });
  }
};
