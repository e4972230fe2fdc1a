import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from "@react-native-community/datetimepicker";
import { useState, type ReactNode } from "react";
import { Platform } from "react-native";
import { dayFromKey, dayKey, formatDate, formatTime } from "@/lib/dates";
import { Button } from "./Button";
import type { LabelledProps } from "./Labelled";
import { PickerBox } from "./PickerBox";
import { Sheet } from "./Sheet";

export interface DateTimeFieldProps extends LabelledProps {
  mode: "date" | "time";
  /** "2027-03-09" or "18:30", with no time zone; "" when nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
  /** The first and last days on offer. */
  min?: string;
  max?: string;
}

const formats = {
  date: { read: dayFromKey, write: (date: Date) => dayKey(date), show: formatDate },
  time: {
    // A day with no clock change, on which every time exists.
    read: (time: string) => new Date(`2001-01-15T${time}:00`),
    write: (date: Date) => date.toTimeString().slice(0, 5),
    show: formatTime,
  },
};

export function DateTimeField({
  mode,
  value,
  onChange,
  min,
  max,
  ...frame
}: DateTimeFieldProps): ReactNode {
  const [open, setOpen] = useState(false);
  const { read, write, show } = formats[mode];
  const picker = {
    mode,
    value: read(value || min || write(new Date())),
    minimumDate: min ? dayFromKey(min) : undefined,
    maximumDate: max ? dayFromKey(max) : undefined,
    onChange(event: DateTimePickerEvent, date?: Date) {
      if (event.type === "set" && date) onChange(write(date));
    },
  };
  const accept = (): void => {
    onChange(write(picker.value));
    setOpen(false);
  };

  return (
    <>
      <PickerBox
        {...frame}
        text={value ? show(picker.value) : undefined}
        icon={mode === "date" ? "calendar-outline" : "time-outline"}
        onPress={() =>
          Platform.OS === "android" ? DateTimePickerAndroid.open(picker) : setOpen(true)
        }
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={frame.label} dragContent={false}>
        <DateTimePicker
          {...picker}
          display={mode === "date" ? "inline" : "spinner"}
          style={{ alignSelf: "center" }}
        />
        <Button label="Done" onPress={accept} />
      </Sheet>
    </>
  );
}
