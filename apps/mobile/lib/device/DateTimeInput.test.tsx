import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { DateTimeInput } from "./DateTimeInput";

function openPicker() {
  if (Platform.OS === "ios") return DateTimePicker.mock.lastCall[0];
  fireEvent.press(screen.getByRole("button"));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

it.each([
  ["date", "2027-03-27", "2027-04-03"],
  ["time", "23:00", "23:30"],
])("hands a %s to the system's picker and back, shifted by no zone", (mode, value, picked) => {
  const onChange = jest.fn();
  render(
    <DateTimeInput mode={mode} label="When" value={value} worded={value} onChange={onChange} />,
  );

  const picker = openPicker();
  expect(picker).toMatchObject({ mode, timeZoneName: "UTC" });
  expect(picker.value.toISOString()).toContain(value);
  picker.onValueChange({}, new Date("2027-04-03T23:30Z"));
  expect(onChange).toHaveBeenCalledWith(picked);
});
