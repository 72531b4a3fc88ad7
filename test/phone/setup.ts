jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}))
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock")
)
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest")
)
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default
)
jest.mock("expo-audio", () => require("./expoAudio"))
jest.mock("expo-camera", () => require("./expoCamera"))
jest.mock("expo-image-picker", () => require("./expoImagePicker"))
jest.mock("expo-image-manipulator", () => require("./expoImageManipulator"))
jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  useFonts: () => [true, null],
  isLoaded: () => true,
}))

// On Android the date picker requires these native modules at import. A dialog stays open.
for (const name of ["DatePicker", "TimePicker", "MaterialDatePicker", "MaterialTimePicker"]) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${name}`, () => ({
    open: () => new Promise(() => {}),
    dismiss: async () => true,
  }))
}

// Uniwind's styles come from Metro, which does not run here.
jest.mock("@/theme/tokens.css", () => ({}))
jest.mock("uniwind", () => ({
  ...jest.requireActual("uniwind"),
  useCSSVariable: () => "#000000",
}))

// FlashList renders the rows that fit its measured size.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const screenLayout = { x: 0, y: 0, width: 400, height: 2000 }
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => screenLayout,
    measureFirstChildLayout: () => screenLayout,
    measureItemLayout: () => ({ ...screenLayout, height: 100 }),
  }
})
