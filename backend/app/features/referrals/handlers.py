from app.features.accounts.events import EMAIL_VERIFIED
from app.features.referrals.service import reward_referral

EMAIL_VERIFIED.subscribe(reward_referral)
