export const GUIDANCE_TEXT =
  'Follow the food’s packaging and your appliance’s guidance, and check doneness.';
