export const handoff = {
  copy: { short: "Copy", long: "Copy address" },
  maps: { short: "Maps", long: "Open in maps" },
  taxi: { short: "Taxi", long: "Open taxi app" },
  driver: "Show the driver",
  another: "Use another app",
  lastUsed: "Last used",
  copied: "Address copied.",
  copiedForTaxi: "Address copied. Paste it if the app opens without the destination.",
  willCopy: "The address is copied first. Paste it if the app opens without the destination.",
  stillUnconfirmed: "This address is unconfirmed.",
  failed: "{{app}} didn’t open. Try another app, or copy the address.",
  takeMeTo: "Please take me to",
};
