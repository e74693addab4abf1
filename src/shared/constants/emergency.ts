export const EMERGENCY_NUMBER = '112';
