rules_version = '2';

// Whatever is not allowed here is denied. Apart from two owner updates, only the functions write.
service cloud.firestore {
  match /databases/{database}/documents {
    function getProfile() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // An ID token outlives a revocation or a role change by up to an hour, so the profile must agree.
    function isTokenCurrent(profile) {
      return request.auth.token.auth_time * 1000 >= profile.tokensValidAfter;
    }

    function isSignedIn() {
      return request.auth != null && isTokenCurrent(getProfile());
    }

    function hasRole(role) {
      return isSignedIn() && request.auth.token.get('role', 'customer') == role && getProfile().role == role;
    }

    function isAdmin() {
      return hasRole('admin');
    }

    function isCaller(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isOwner() {
      return isSignedIn() && isCaller(resource.data.userId);
    }

    function isOwningDriver() {
      return hasRole('driver') && isCaller(resource.data.driverId);
    }

    // Lets the app listen for a document that is about to be created or has expired.
    function isMissing() {
      return resource == null && isSignedIn();
    }

    function getChangedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function isValidProfileUpdate() {
      let changedFields = getChangedFields();
      let profile = request.resource.data;
      return changedFields.hasOnly(['name', 'mobile'])
        && (!('name' in changedFields) || (profile.name.trim().size() > 0 && profile.name.size() <= 120))
        && (!('mobile' in changedFields) || profile.mobile.matches('[+]614[0-9]{8}'));
    }

    match /settings/business {
      allow get: if true;
    }

    match /users/{userId} {
      allow get: if isCaller(userId) && (resource == null || isTokenCurrent(resource.data));
      allow read: if isAdmin();
      allow update: if isCaller(userId) && isTokenCurrent(resource.data) && isValidProfileUpdate();
    }

    match /notifications/{id} {
      allow read: if isOwner();
      allow update: if isOwner() && getChangedFields().hasOnly(['read']) && request.resource.data.read is bool;
    }

    match /monthlySpending/{id} {
      allow read: if isOwner();
    }

    match /quotes/{id} {
      allow read: if isOwner();
    }

    match /cars/{id} {
      allow get: if isMissing();
      allow read: if isOwner() || isAdmin();
    }

    match /companies/{id} {
      allow get: if isMissing();
      allow read: if isOwner() || isAdmin();
    }

    match /creditLedger/{id} {
      allow read: if isOwner() || isAdmin();
    }

    match /feePurchases/{id} {
      allow read: if isOwner() || isAdmin();
    }

    match /invoices/{id} {
      allow get: if isMissing();
      allow read: if isOwner() || isAdmin();
    }

    match /orders/{id} {
      allow get: if isMissing();
      allow read: if isOwner() || isAdmin();
    }

    match /paymentAttempts/{id} {
      allow read: if isOwner() || isAdmin();
    }

    match /waitlist/{userId} {
      allow get: if isSignedIn() && isCaller(userId);
      allow read: if isOwner() || isAdmin();
    }

    match /photos/{id} {
      allow get: if isMissing() || isOwner() || isOwningDriver() || isAdmin();
    }

    match /jobs/{id} {
      allow get: if isMissing();
      allow read: if isOwningDriver() || isAdmin();
    }

    match /conflicts/{id} {
      allow read: if isOwningDriver() || isAdmin();
    }

    match /driverStatuses/{driverId} {
      allow get: if hasRole('driver') && isCaller(driverId);
      allow read: if isAdmin();
    }

    match /attention/{id} {
      allow read: if isAdmin();
    }

    match /auditLog/{id} {
      allow read: if isAdmin();
    }

    match /carParks/{id} {
      allow read: if isAdmin();
    }

    match /dailyTotals/{id} {
      allow read: if isAdmin();
    }

    match /feedStatus/{id} {
      allow read: if isAdmin();
    }

    match /routes/{id} {
      allow read: if isAdmin();
    }

    match /serviceAreas/{id} {
      allow read: if isAdmin();
    }
  }
}
