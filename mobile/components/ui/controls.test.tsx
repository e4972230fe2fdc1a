import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { useState } from "react";
import { Platform } from "react-native";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { renderRoutes, renderScreen } from "@/testing";
import { DateTimeField, StackHeader, Stepper } from ".";

test("a stepper takes typed numbers, and keeps them in range", async () => {
  function Limit() {
    const [value, setValue] = useState(4);
    return <Stepper label="Limit" value={value} onChange={setValue} min={2} max={64} />;
  }
  await renderScreen(<Limit />);
  const box = screen.getByLabelText("Limit");
  fireEvent.changeText(box, "1");
  expect(box).toHaveDisplayValue("1");
  fireEvent.changeText(box, "99");
  fireEvent(box, "blur");
  expect(box).toHaveDisplayValue("64");
  expect(screen.getByRole("button", { name: "Increase Limit" })).toBeDisabled();
});

test("the system's picker gives back the day on the device's own clock", async () => {
  const onChange = jest.fn();
  await renderScreen(
    <DateTimeField mode="date" label="Date" value="2027-03-09" onChange={onChange} />,
  );
  fireEvent.press(screen.getByRole("button", { name: "Date: Mar 9, 2027" }));
  const picker =
    Platform.OS === "android"
      ? jest.mocked(DateTimePickerAndroid.open).mock.calls[0]![0]
      : screen.UNSAFE_getByProps({ display: "inline" }).props;
  picker.onChange({ type: "dismissed" }, new Date(2027, 2, 1));
  picker.onChange({ type: "set" }, new Date(2027, 2, 14, 23, 30));
  expect(onChange.mock.calls).toEqual([["2027-03-14"]]);
});

test.each(["pushed", "opened by a link"])(
  "Back asks before leaving a form that was %s",
  async (how) => {
    function Form() {
      useLeaveGuard(true);
      return <StackHeader title="New game" />;
    }
    await renderRoutes({ form: Form }, { url: how === "pushed" ? "/" : "/form" });
    if (how === "pushed") act(() => router.push("/form"));

    fireEvent.press(screen.getByRole("button", { name: "Back" }));
    fireEvent.press(await screen.findByRole("button", { name: "Keep editing" }));
    expect(screen.getByText("New game")).toBeOnTheScreen();

    fireEvent.press(screen.getByRole("button", { name: "Back" }));
    fireEvent.press(await screen.findByRole("button", { name: "Discard" }));
    await screen.findByText("Route: /");
  },
);
