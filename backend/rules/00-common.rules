    function getUser() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // ID tokens outlive account deletion, so access also requires an active user document.
    function isMember() {
      return request.auth != null && getUser().isActive;
    }

    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId && getUser().isActive;
    }

    function isAdmin() {
      return isMember() && getUser().role == 'admin' && !getUser().isSuspended;
    }

    function hasFields(data, fields) {
      return data is map && data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    function isNumber(value, minimum, maximum) {
      return value is number && value >= minimum && value <= maximum;
    }

    function isOptionalNumber(value, minimum, maximum) {
      return value == null || isNumber(value, minimum, maximum);
    }

    function isList(value, maxLength) {
      return value is list && value.size() <= maxLength;
    }

    function isSubset(value, allowedValues) {
      return isList(value, allowedValues.size()) && value.hasOnly(allowedValues);
    }

    function isLocalDate(value) {
      return value is string && value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}');
    }

    function isMacros(value) {
      return hasFields(value, ['kcal', 'protein', 'carbs', 'fat', 'fiber'])
        && isOptionalNumber(value.kcal, 0, 50000)
        && isOptionalNumber(value.protein, 0, 5000)
        && isOptionalNumber(value.carbs, 0, 5000)
        && isOptionalNumber(value.fat, 0, 5000)
        && isOptionalNumber(value.fiber, 0, 5000);
    }

    // A write of the sync queue: by the owner, and newer than the stored version.
    function isSyncedWrite(userId, recordId) {
      let data = request.resource.data;
      return isOwner(userId)
        && data.id == recordId
        && data.editedAt is int
        && (resource == null || data.editedAt > resource.data.editedAt);
    }

    function isTombstone(data) {
      return hasFields(data, ['id', 'editedAt', 'isDeleted']) && data.isDeleted == true;
    }
