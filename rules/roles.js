// Those who take part in a child's visits and conversations. An admin never does.
export const CARE_ROLES = ['guardian', 'doctor', 'staff'];
export const ROLES = [...CARE_ROLES, 'admin'];
// Those who work for the practice. The role `staff` is its front desk.
export const STAFF_ROLES = ['doctor', 'staff', 'admin'];
