export const serverOrigin = window.location.origin;

export const conditionalRequests = false;
