export const timeText = {
  weekdays: ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"],
  // prettier-ignore
  months: [
    "January", "February", "March", "April", "May", "June",
    "July", "August", "September", "October", "November", "December",
  ],
  am: "AM",
  pm: "PM",
  now: "Now",
  today: "Today",
  tomorrow: "Tomorrow",
  yesterday: "Yesterday",
};
