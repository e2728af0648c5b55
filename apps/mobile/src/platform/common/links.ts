import { Linking } from "react-native";
import { runDeviceCall } from "../device-error";
import type { SystemLinks } from "../system";

export function createSystemLinks(
  openSettings: () => Promise<void>
): SystemLinks {
  return {
    openSettings: () => runDeviceCall("links", openSettings),
    dialNumber: phoneNumber =>
      runDeviceCall("links", async () => {
        await Linking.openURL(`tel:${phoneNumber.replace(/[^\d+,;]/g, "")}`);
      }),
    openWebPage: url =>
      runDeviceCall("links", async () => {
        if (!/^https?:\/\//i.test(url)) {
          throw new TypeError("url must use the http or https scheme");
        }
        await Linking.openURL(url);
      })
  };
}
