import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { reportText } from "@/constants/strings/reports";
import AppText from "@/src/components/common/AppText";
import Banner from "@/src/components/common/Banner";
import Card from "@/src/components/common/Card";
import Heading from "@/src/components/common/Heading";
import IconButton from "@/src/components/common/IconButton";
import Screen from "@/src/components/common/Screen";
import type { Report } from "@/src/data/reports/report";
import { joinParts } from "@/src/data/text/text";
import { formatAge } from "@/src/data/time/format";
import { deleteReport, useReports, useSavedForm } from "@/src/hooks/useReports";
import { useTime } from "@/src/hooks/useTime";
import { confirm } from "@/src/services/platform/confirm";

import ReportForm from "./ReportForm";

const SavedReport = ({ report, onSend }: { report: Report; onSend: () => void }): ReactElement => {
  const { now, clock } = useTime();
  const category = reportText.categories[report.category];
  const date = formatAge(Date.parse(report.createdAt), now, clock);

  async function askToDelete(): Promise<void> {
    const confirmed = await confirm({
      title: reportText.confirmDeleteTitle,
      message: reportText.confirmDelete,
      action: reportText.delete,
    });
    if (confirmed) await deleteReport(report.id);
  }

  return (
    <Card>
      <View style={styles.head}>
        <AppText kind="strong" style={styles.title}>
          {category}
        </AppText>
        <IconButton name="external" label={reportText.sendAgain} onPress={onSend} />
        <IconButton name="trash" label={reportText.deleteReport(category)} onPress={askToDelete} />
      </View>
      <AppText selectable>{report.description}</AppText>
      <AppText kind="caption" tone="soft">
        {joinParts([reportText.statuses[report.status], date, report.location])}
      </AppText>
    </Card>
  );
};

const ReportScreen = (): ReactElement => {
  const form = useSavedForm();
  const { reports, nextStep, send, dismissNextStep } = useReports();
  return (
    <Screen
      withBackHeader
      title={reportText.title}
      banner={nextStep && <Banner message={nextStep} />}
    >
      <AppText kind="strong" tone="trending">
        {reportText.emergency}
      </AppText>
      {form && <ReportForm initial={form} onChange={dismissNextStep} onSaved={send} />}
      {reports.length > 0 && <Heading>{reportText.saved}</Heading>}
      {reports.map((report) => (
        <SavedReport key={report.id} report={report} onSend={() => send(report)} />
      ))}
    </Screen>
  );
};

const styles = StyleSheet.create({
  head: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1 },
});

export default ReportScreen;
