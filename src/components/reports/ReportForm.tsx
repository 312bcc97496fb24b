import { type ReactElement, useRef } from "react";
import type { TextInput } from "react-native";

import { reportText } from "@/constants/strings/reports";
import ActionRow from "@/src/components/common/ActionRow";
import AnnouncedText from "@/src/components/common/AnnouncedText";
import AppText from "@/src/components/common/AppText";
import Heading from "@/src/components/common/Heading";
import SegmentedControl from "@/src/components/common/SegmentedControl";
import TextField from "@/src/components/common/TextField";
import { editLocation } from "@/src/data/reports/position";
import { CATEGORIES, handOff } from "@/src/data/reports/report";
import { type ReportFormOptions, useReportForm } from "@/src/hooks/useReports";
import { city } from "@/src/services/app/environment";

const OPTIONS = CATEGORIES.map((value) => ({ value, label: reportText.categories[value] }));

const ReportForm = (options: ReportFormOptions): ReactElement => {
  const { form, errors, stage, change, addPosition, submit } = useReportForm(options);
  const isLocating = stage === "locating" || stage === "waiting";
  const description = useRef<TextInput>(null);
  const location = useRef<TextInput>(null);
  const willCopy = handOff(form, city.serviceRequests).copy !== undefined;

  /** Focus brings the first error into view. */
  function onSubmit(): void {
    const invalid = submit();
    if (invalid.description) description.current?.focus();
    else if (invalid.location) location.current?.focus();
  }

  return (
    <>
      <Heading>{reportText.category}</Heading>
      <SegmentedControl
        label={reportText.category}
        options={OPTIONS}
        value={form.category}
        onChange={(category) => change({ category })}
      />
      <Heading>{reportText.description}</Heading>
      <TextField
        ref={description}
        multiline
        tall
        label={reportText.description}
        placeholder={reportText.descriptionPlaceholder}
        value={form.description}
        error={errors.description}
        onChangeText={(text) => change({ description: text })}
      />
      <Heading>{reportText.location}</Heading>
      <TextField
        ref={location}
        // Wraps, so that a position added to a long place is seen.
        multiline
        submitBehavior="blurAndSubmit"
        label={reportText.location}
        placeholder={reportText.locationPlaceholder}
        value={form.location}
        error={errors.location}
        onChangeText={(text) => change(editLocation(form, text))}
      />
      <ActionRow
        label={isLocating ? reportText.locating : reportText.useLocation}
        icon="locate"
        onPress={addPosition}
      />
      {stage === "waiting" ? (
        <AnnouncedText>{reportText.waitingForLocation}</AnnouncedText>
      ) : (
        <AppText tone="soft">{willCopy ? reportText.willCopy : reportText.willCarryOver}</AppText>
      )}
      <ActionRow main label={reportText.submit} icon="external" onPress={onSubmit} />
    </>
  );
};

export default ReportForm;
