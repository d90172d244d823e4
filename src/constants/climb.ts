export const climbColors = { night: '#3D4F85' } as const;
