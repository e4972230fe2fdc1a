export const accountRefusals = {
  wrong_password: [400, "That email and password don't match."],
  email_taken: [409, "That email already has an account. Sign in instead."],
  sign_in_failed: [400, "That sign-in didn't finish. Please try again."],
  link_expired: [410, "This link has expired or was already used."],
  apple_unavailable: [400, "Sign in with Apple isn't set up on this server."],
  invalid_photo: [400, "That photo can't be read. Choose a JPEG, PNG or WebP picture."],
  pro_required: [402, "That needs Pro."],
  purchases_off: [403, "Purchases are turned off on this server."],
  invalid_receipt: [400, "That purchase couldn't be confirmed."],
} as const;
