export type CreatePushChannel = () => void;
