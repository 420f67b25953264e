{% set order_status_labels = {
  "paid": "Paid",
  "in_production": "In production",
  "shipped": "Shipped",
  "delivered": "Delivered",
  "cancelled": "Cancelled",
  "pending_payment": "Awaiting payment",
  "payment_failed": "Payment failed",
} %}
{% set refund_status_labels = {"pending": "On its way", "succeeded": "Refunded", "failed": "Failed"} %}
{% set cancellation_messages = {
  "buyer": "The buyer cancelled this order.",
  "staff": "Staff cancelled this order.",
  "memorial_unavailable": "This order was cancelled because its memorial is no longer available to the buyer.",
} %}
{% set comment_status_labels = {"pending": "Awaiting approval", "approved": "Published", "rejected": "Rejected"} %}
{% set report_reason_labels = {
  "abusive": "Hurtful or abusive",
  "spam": "Spam",
  "privacy": "Private information",
  "false_information": "False information",
  "copyright": "Copyright",
  "other": "Something else",
} %}
{% set decision_messages = {
  "take_down": "Taken down. The memorial’s owner is told by email.",
  "reinstate": "Reinstated. The memorial’s owner is told by email.",
  "dismiss_reports": "The reports were dismissed.",
  "unchanged": "This had already been decided, so nothing was changed.",
} %}
{% set action_labels = {
  "create_account": "Account created",
  "reset_account": "Account reset",
  "disable_account": "Account disabled",
  "sign_in": "Signed in",
  "sign_out": "Signed out",
  "view": "Viewed",
  "start_production": "Started production",
  "mark_shipped": "Marked as shipped",
  "correct_tracking_number": "Corrected the tracking number",
  "mark_delivered": "Marked as delivered",
  "cancel_order": "Cancelled",
  "retry_refund": "Retried the refund",
  "download_production_file": "Downloaded a production file",
  "take_down": "Took down",
  "reinstate": "Reinstated",
  "dismiss_reports": "Dismissed reports",
} %}
{% set target_labels = {"orders": "Order", "memorials": "Memorial", "comments": "Tribute"} %}
