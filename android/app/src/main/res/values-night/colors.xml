<resources>
    <color name="page">#0E191D</color>
    <color name="primary">#5DBCD2</color>
</resources>
