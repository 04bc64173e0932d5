/** What a customer has chosen or typed so far. It travels from search to the profile and the form as route params. */
export type BookingWishes = { serviceId?: string; start?: string; description?: string };
