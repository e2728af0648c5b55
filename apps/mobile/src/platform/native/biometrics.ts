import ReactNativeBiometrics from "react-native-biometrics";
import type { Biometrics } from "../biometrics";
import { DeviceError, runDeviceCall } from "../device-error";

const BIOMETRY_TYPES = {
  FaceID: "faceId",
  TouchID: "touchId",
  Biometrics: "generic"
} as const;

// The account's password is the fallback, not the phone's passcode.
const sensor = new ReactNativeBiometrics({ allowDeviceCredentials: false });

export const biometrics: Biometrics = {
  getBiometryType: () =>
    runDeviceCall("biometrics", async () => {
      const { available, biometryType } = await sensor.isSensorAvailable();
      return available && biometryType ? BIOMETRY_TYPES[biometryType] : null;
    }),
  verifyUser: ({ title, cancelLabel }) =>
    runDeviceCall("biometrics", async () => {
      const { success } = await sensor.simplePrompt({
        promptMessage: title,
        cancelButtonText: cancelLabel
      });
      if (!success) throw new DeviceError("biometrics", "cancelled");
    })
};
