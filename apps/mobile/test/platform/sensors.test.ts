import { setPermissionStatus } from "./support/native-device";
import ReactNativeBiometrics from "react-native-biometrics";
import Geolocation from "react-native-geolocation-service";
import { biometrics } from "../../src/platform/native/biometrics";
import { locationProvider } from "../../src/platform/native/location";

jest.mock("react-native-biometrics");
jest.mock("react-native-geolocation-service", () => ({
  getCurrentPosition: jest.fn()
}));

describe("location", () => {
  const getCurrentPosition = jest.mocked(Geolocation.getCurrentPosition);

  beforeEach(() => {
    getCurrentPosition.mockImplementation(onFix =>
      onFix({
        coords: { latitude: 1, longitude: 2, accuracy: 3 },
        mocked: true
      })
    );
  });

  test("a fix has its accuracy and says that it is mocked", async () => {
    expect(await locationProvider.getCurrentFix()).toEqual({
      latitude: 1,
      longitude: 2,
      accuracyMeters: 3,
      isMocked: true
    });
  });

  test("a cached fix is never accepted", async () => {
    await locationProvider.getCurrentFix();
    expect(getCurrentPosition.mock.lastCall[2].maximumAge).toBe(0);
  });

  test.each([
    ["blocked", "denied"],
    ["unavailable", "unavailable"]
  ])("the permission status %s is %s", async (status, reason) => {
    setPermissionStatus(status);
    await expect(locationProvider.getCurrentFix()).rejects.toMatchObject({
      reason
    });
  });

  test.each([
    [1, "denied"],
    [3, "unavailable"]
  ])("the error code %i is %s", async (code, reason) => {
    getCurrentPosition.mockImplementation((_onFix, onError) =>
      onError({ code })
    );
    await expect(locationProvider.getCurrentFix()).rejects.toMatchObject({
      reason
    });
  });
});

describe("biometrics", () => {
  const sensor = jest.mocked(ReactNativeBiometrics.prototype);
  const prompt = { title: "Unlock", cancelLabel: "Cancel" };

  test.each([
    [{ available: true, biometryType: "FaceID" }, "faceId"],
    [{ available: false }, null]
  ])("the sensor %j has the type %s", async (result, expectedType) => {
    sensor.isSensorAvailable.mockResolvedValue(result);
    expect(await biometrics.getBiometryType()).toBe(expectedType);
  });

  test("a recognised user is verified", async () => {
    sensor.simplePrompt.mockResolvedValue({ success: true });
    await expect(biometrics.verifyUser(prompt)).resolves.toBeUndefined();
  });

  test("a cancelled prompt does not verify the user", async () => {
    sensor.simplePrompt.mockResolvedValue({ success: false });
    await expect(biometrics.verifyUser(prompt)).rejects.toMatchObject({
      reason: "cancelled"
    });
  });

  test("a locked sensor is unavailable", async () => {
    sensor.simplePrompt.mockRejectedValue(new Error("Too many attempts"));
    await expect(biometrics.verifyUser(prompt)).rejects.toMatchObject({
      reason: "unavailable"
    });
  });
});
