import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { commonText } from "@/constants/strings/common";

import IconButton from "./IconButton";

const BackButton = (): ReactElement => {
  const navigation = useNavigation();
  return <IconButton name="back" label={commonText.back} onPress={navigation.goBack} />;
};

export default BackButton;
