// BottomSheetTextInput throws on blur in a browser, which scrolls an input into view by itself.
export { TextInput as SheetTextInput } from 'react-native';
