import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { whenActive } from "@/src/services/app/lifecycle";
import { listenToLatest } from "@/src/services/listening/listening";

/** Where the `listen` link lands: it starts playing and leaves the News tab showing. */
const ListenLink = (): null => {
  const navigation = useNavigation();
  useEffect(() => {
    whenActive().then(listenToLatest).catch(console.warn);
    // From a cold start, the navigator is ready only after this first effect.
    const timer = setTimeout(() => navigation.navigate("Tabs", { screen: "News" }, { pop: true }));
    return () => clearTimeout(timer);
  }, [navigation]);
  return null;
};

export default ListenLink;
