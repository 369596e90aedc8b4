export const CARD_IMAGE_SIZE = { width: 1080, height: 1350 };

/** In points. At half the image size, a screen with a pixel ratio of 2 or more never upscales it. */
export const CARD_LAYOUT_SIZE = {
  width: CARD_IMAGE_SIZE.width / 2,
  height: CARD_IMAGE_SIZE.height / 2,
};
