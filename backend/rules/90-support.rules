    // Support

    match /supportTickets/{ticketId} {
      allow read: if isAdmin();
    }
