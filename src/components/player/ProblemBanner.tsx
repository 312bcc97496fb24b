import type { ReactElement } from "react";

import { commonText } from "@/constants/strings/common";
import { listenText } from "@/constants/strings/listening";
import Banner from "@/src/components/common/Banner";
import { commands } from "@/src/services/listening/listening";
import type { PlaybackProblem } from "@/src/services/listening/playback";

/** Why the playlist stopped by itself, and the way to carry on. */
const ProblemBanner = ({ problem }: { problem: PlaybackProblem }): ReactElement => (
  <Banner
    message={listenText.problems[problem]}
    action={problem === "tap" ? listenText.start : commonText.retry}
    onPress={commands.play}
  />
);

export default ProblemBanner;
