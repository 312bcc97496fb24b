import { type ReactElement, useRef, useState } from "react";

import { commonText } from "@/constants/strings/common";
import { reportText } from "@/constants/strings/reports";
import ActionRow from "@/src/components/common/ActionRow";
import Banner from "@/src/components/common/Banner";
import Choices from "@/src/components/common/Choices";
import Field from "@/src/components/common/Field";
import Heading from "@/src/components/common/Heading";
import {
  CATEGORIES,
  EMPTY_FORM,
  type FormErrors,
  formErrors,
  type ReportForm as Form,
} from "@/src/data/reports/report";
import { keepForm, locate, saveReport, sendReport } from "@/src/services/reports/reports";

const OPTIONS = CATEGORIES.map((value) => ({ value, label: reportText.categories[value] }));

const ReportForm = ({ initial }: { initial: Form }): ReactElement => {
  const [form, setForm] = useState(initial);
  const [errors, setErrors] = useState<FormErrors>({});
  const [outcome, setOutcome] = useState<string>();
  const [locating, setLocating] = useState(false);
  // Refs, so that a slow position or a double tap sees what is true now.
  const latest = useRef(initial);
  const submitting = useRef(false);

  function change(changes: Partial<Form>): void {
    latest.current = { ...latest.current, ...changes };
    setForm(latest.current);
    setErrors({});
    void keepForm(latest.current);
  }

  async function fillLocation(): Promise<void> {
    const before = latest.current.location;
    setLocating(true);
    const found = await locate();
    setLocating(false);
    if ("problem" in found) setErrors({ location: found.problem });
    else if (latest.current.location === before) change(found);
  }

  async function submit(): Promise<void> {
    if (submitting.current) return;
    const found = formErrors(latest.current);
    setErrors(found);
    if (found.description || found.location) return;
    submitting.current = true;
    const report = await saveReport(latest.current).catch(() => undefined);
    if (report) {
      latest.current = EMPTY_FORM;
      setForm(EMPTY_FORM);
    }
    setOutcome(report ? await sendReport(report) : commonText.notSaved);
    submitting.current = false;
  }

  return (
    <>
      <Heading>{reportText.category}</Heading>
      <Choices
        label={reportText.category}
        options={OPTIONS}
        value={form.category}
        onChange={(category) => change({ category })}
      />
      <Heading>{reportText.description}</Heading>
      <Field
        multiline
        label={reportText.description}
        placeholder={reportText.descriptionPlaceholder}
        value={form.description}
        error={errors.description}
        onChangeText={(description) => change({ description })}
      />
      <Heading>{reportText.location}</Heading>
      <Field
        label={reportText.location}
        placeholder={reportText.locationPlaceholder}
        value={form.location}
        error={errors.location}
        onChangeText={(location) => change({ location, lat: undefined, lon: undefined })}
      />
      <ActionRow
        label={locating ? reportText.locating : reportText.useLocation}
        icon="locate"
        onPress={fillLocation}
      />
      <ActionRow main label={reportText.submit} icon="external" onPress={submit} />
      {outcome && <Banner message={outcome} />}
    </>
  );
};

export default ReportForm;
