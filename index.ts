import { registerRootComponent } from "expo";

import App from "./app/App";
import { defineFetchTask } from "./src/services/background/fetchTask";
import { registerWidgetTask } from "./src/services/background/widgetTask";
import { registerListening } from "./src/services/listening/listening";
import { registerBreakingNews } from "./src/services/notifications/breaking";

// At module scope, because the system calls all but the last with no screen mounted.
registerListening();
registerBreakingNews();
defineFetchTask();
registerWidgetTask();
registerRootComponent(App);
