import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { reportText } from "@/constants/strings/reports";
import AppText from "@/src/components/common/AppText";
import Card from "@/src/components/common/Card";
import Confirm from "@/src/components/common/Confirm";
import Heading from "@/src/components/common/Heading";
import IconButton from "@/src/components/common/IconButton";
import Screen from "@/src/components/common/Screen";
import type { Report } from "@/src/data/reports/report";
import { joinParts } from "@/src/data/text/text";
import { formatAge } from "@/src/data/time/format";
import { useStored } from "@/src/hooks/useStored";
import { useTime } from "@/src/hooks/useTime";
import { deleteReport, sendReport } from "@/src/services/reports/reports";
import { showToast } from "@/src/services/app/toast";
import { reportFormSlot, reportsSlot } from "@/src/storage/personal";

import ReportForm from "./ReportForm";

const SavedReport = ({ report }: { report: Report }): ReactElement => {
  const { now, clock } = useTime();
  const [asking, setAsking] = useState(false);
  const category = reportText.categories[report.category];
  const date = formatAge(Date.parse(report.createdAt), now, clock);
  return (
    <Card>
      <View style={styles.head}>
        <AppText kind="strong" style={styles.title}>
          {category}
        </AppText>
        <IconButton
          name="external"
          label={reportText.sendAgain}
          onPress={() => sendReport(report).then(showToast)}
        />
        <IconButton
          name="trash"
          label={reportText.deleteReport(category)}
          onPress={() => setAsking(true)}
        />
      </View>
      <AppText selectable>{report.description}</AppText>
      <AppText kind="caption" tone="soft">
        {joinParts([reportText.statuses[report.status], date, report.location])}
      </AppText>
      {asking && (
        <Confirm
          action={reportText.delete}
          question={reportText.confirmDelete}
          onConfirm={() => deleteReport(report.id)}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
};

const ReportScreen = (): ReactElement => {
  const form = useStored(reportFormSlot);
  const reports = useStored(reportsSlot) ?? [];
  return (
    <Screen back title={reportText.title}>
      <AppText kind="strong" tone="trending">
        {reportText.emergency}
      </AppText>
      <AppText tone="soft">{reportText.intro}</AppText>
      {form && <ReportForm initial={form} />}
      {reports.length > 0 && <Heading>{reportText.saved}</Heading>}
      {reports.map((report) => (
        <SavedReport key={report.id} report={report} />
      ))}
    </Screen>
  );
};

const styles = StyleSheet.create({
  head: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1 },
});

export default ReportScreen;
