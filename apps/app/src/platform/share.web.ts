export const canShareText = "share" in navigator;

// Closing the sheet rejects, and is no failure.
export const shareText = (text: string) => navigator.share({ text }).catch(() => {});
