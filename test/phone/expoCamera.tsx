/** A mock of expo-camera. A test fires `barcodeScanned` and `mountError` on the view "camera". */
import type { CameraViewProps } from "expo-camera"
import { View } from "react-native"

export const Camera = {
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
}

export function CameraView(props: CameraViewProps) {
  return <View testID="camera" {...props} />
}
