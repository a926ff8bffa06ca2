rules_version = '2';

// Anyone can read a photo whose path they know, and nobody can list a directory. Anything that is not
// allowed here is denied. The size and content type repeat core/src/photos/photo.ts.
service firebase.storage {
  match /b/{bucket}/o {

    // A removed user's ID token stays valid for an hour. Reading the missing users document is an error,
    // which denies the request.
    function isActiveUser(userId) {
      return request.auth != null
        && request.auth.uid == userId
        && firestore.get(/databases/(default)/documents/users/$(userId)).data.suspended == false;
    }

    function isValidPhoto(fileName) {
      return fileName.matches('[A-Za-z0-9_-]+[.]jpg')
        && request.resource.contentType == 'image/jpeg'
        && request.resource.size <= 5 * 1024 * 1024;
    }

    match /users/{userId}/{kind}/{fileName} {
      allow get: if kind in ['avatars', 'sightings'];
      allow create, update: if kind in ['avatars', 'sightings'] && isValidPhoto(fileName) && isActiveUser(userId);
      allow delete: if isActiveUser(userId);
    }

    // Staff upload the images of Featured destinations with the Admin SDK.
    match /featured/{fileName} {
      allow get: if fileName.matches('.+[.]jpg');
    }

    // The server copies a reported photo here, under a random name that only its report holds.
    match /evidence/{authorId}/{fileName} {
      allow get: if fileName.matches('.+[.]jpg');
    }
  }
}
